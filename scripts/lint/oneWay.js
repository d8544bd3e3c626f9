/**
 * Zones for `import/no-restricted-paths`: in each order, a folder of `parent` may import itself and
 * those after it. A folder that no order names can be imported by none that are named.
 */
export function oneWay(parent, ...orders) {
  const fromHereOn = (folder) =>
    orders.flatMap((order) => (order.includes(folder) ? order.slice(order.indexOf(folder)) : []));
  return [...new Set(orders.flat())].map((folder) => ({
    target: `${parent}/${folder}`,
    from: parent,
    except: [...new Set(fromHereOn(folder))],
    message: `Imports in ${parent} run one way. scripts/lint/ has the order.`,
  }));
}
