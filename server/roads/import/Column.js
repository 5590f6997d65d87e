/** A typed array that grows. */
export class Column {
  length = 0;

  constructor(ArrayType) {
    this.values = new ArrayType(1024);
  }

  push(value) {
    if (this.length === this.values.length) {
      const larger = new this.values.constructor(this.length * 2);
      larger.set(this.values);
      this.values = larger;
    }
    this.values[this.length++] = value;
  }

  finish() {
    return this.values.subarray(0, this.length);
  }
}

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

export const createColumns = (types) => mapValues(types, (ArrayType) => new Column(ArrayType));
export const finishColumns = (columns) => mapValues(columns, (column) => column.finish());
