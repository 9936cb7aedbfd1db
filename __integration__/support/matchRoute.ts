/** Returns the path parameters when `route`, such as "GET /stages/:id/(route|incidents)", matches. */
export function matchRoute(route: string, { method, path }: { method: string; path: string }) {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${method} ${path}`);
  return match && { ...match.groups };
}
