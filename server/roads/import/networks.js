/** Numbers the strongly connected components by Tarjan's method, with a stack of its own. */
function numberComponents({ arcStart, arcTo }) {
  const count = arcStart.length - 1;
  const component = new Int32Array(count).fill(-1);
  const [order, lowest, path, waiting] = Array.from({ length: 4 }, () => new Int32Array(count));
  const nextArc = arcStart.slice();
  let [visited, depth, waitingCount, components] = [0, 0, 0, 0];

  function enter(vertex) {
    order[vertex] = lowest[vertex] = ++visited;
    path[depth++] = waiting[waitingCount++] = vertex;
  }

  for (let root = 0; root < count; root++) {
    if (!order[root]) enter(root);
    while (depth > 0) {
      const vertex = path[depth - 1];
      if (nextArc[vertex] < arcStart[vertex + 1]) {
        const next = arcTo[nextArc[vertex]++];
        if (!order[next]) enter(next);
        else if (component[next] === -1) lowest[vertex] = Math.min(lowest[vertex], order[next]);
        continue;
      }
      if (--depth > 0) lowest[path[depth - 1]] = Math.min(lowest[path[depth - 1]], lowest[vertex]);
      if (lowest[vertex] !== order[vertex]) continue;
      while (component[vertex] === -1) component[waiting[--waitingCount]] = components;
      components++;
    }
  }
  return { component, components };
}

/**
 * A network is a set of edges that can all be reached from one another. An edge that leads out of one with no
 * way back has the network -1.
 */
export function findNetworks(graph) {
  const { component, components } = numberComponents(graph);
  const networkLengthM = new Float64Array(components);
  const edgeNetwork = graph.edgeFrom.map((from, edge) => {
    if (component[from] !== component[graph.edgeTo[edge]]) return -1;
    networkLengthM[component[from]] += graph.edgeLengthM[edge];
    return component[from];
  });
  return { edgeNetwork, networkLengthM };
}
