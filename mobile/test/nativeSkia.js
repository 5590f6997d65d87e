import { readdirSync, readFileSync } from 'node:fs';

const BINDINGS = new URL('../node_modules/@shopify/react-native-skia/cpp/api/', import.meta.url);

function nativeMethods() {
  const source = readdirSync(BINDINGS)
    .filter((name) => name.endsWith('.h'))
    .map((name) => readFileSync(new URL(name, BINDINGS), 'utf8'))
    .join('');
  const exported = source.matchAll(/JSI_EXPORT_FUNC\(\s*(\w+),\s*(\w+)\)/g);
  return new Set([...exported].map(([, owner, method]) => `${owner}.${method}`));
}

/**
 * CanvasKit's `Skia`, noting the `calls` made on its objects. `faults` are those that would throw on a phone:
 * of a method that the C++ does not export, or with a missing value, which CanvasKit lets pass.
 */
export function watchForNativeFaults(Skia) {
  const methods = nativeMethods();
  const [calls, faults] = [new Set(), new Set()];
  const isBinding = (value) => /^JsiSk/.test(value?.constructor?.name);

  function note(call, values) {
    calls.add(call);
    if (!methods.has(call)) faults.add(`${call} is not on phones`);
    if (values.flat().some((value) => value === undefined || Number.isNaN(value)))
      faults.add(`${call} is given undefined or NaN`);
  }

  const watch = (object) =>
    new Proxy(object, {
      get(_, key) {
        const member = object[key];
        if (typeof member !== 'function') return object === Skia ? watch(member) : member;
        return (...values) => {
          if (isBinding(object)) note(`${object.constructor.name}.${key}`, values);
          const result = member.apply(object, values);
          return isBinding(result) ? watch(result) : result;
        };
      },
    });

  return { Skia: watch(Skia), calls, faults };
}
