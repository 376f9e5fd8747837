/** Splits an endpoint such as `GET /api/routes/:id`, and substitutes `params` into its path. */
export function resolveEndpoint(
  endpoint: string,
  params: Record<string, unknown> = {},
): { method: string; path: string } {
  const [method = '', pattern = ''] = endpoint.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  return { method, path };
}
