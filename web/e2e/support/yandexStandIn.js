// The part of Yandex's JavaScript API 2.1 that the map frame uses, from its reference. It draws nothing.
function defineYmaps() {
  function createEvents() {
    const listeners = {};
    return {
      add: (type, listener) => (listeners[type] = listener),
      fire: (type, fields) => listeners[type]({ get: (name) => fields[name] }),
    };
  }
  const geoObject = (kind) =>
    function GeoObject(geometry, properties, options) {
      Object.assign(this, { kind, geometry, options });
    };

  window.received = [];
  addEventListener('message', ({ data }) => window.received.push(data));
  window.ymaps = {
    ready: (callback) => setTimeout(callback),
    Placemark: geoObject('Placemark'),
    Polyline: geoObject('Polyline'),
    Polygon: geoObject('Polygon'),
    Map: function YandexMap(elementId, state) {
      const objects = new Set();
      window.standIn = Object.assign(this, state, {
        objects,
        events: createEvents(),
        layers: { events: createEvents() },
        panes: { get: () => ({ getElement: () => document.getElementById(elementId) }) },
        geoObjects: { add: (object) => objects.add(object), remove: (object) => objects.delete(object) },
        setCenter: (center, zoom) => Object.assign(this, { center, zoom }),
      });
    },
  };
}

/** Answers a phone's request for Yandex's script on this machine. Resolves to the list of those requests. */
export async function standInForYandex({ context }) {
  const requests = [];
  await context.route('https://api-maps.yandex.ru/**', (route) => {
    requests.push({ url: route.request().url(), headers: route.request().headers() });
    return route.fulfill({ contentType: 'text/javascript', body: `(${defineYmaps})()` });
  });
  return requests;
}
