/** The dev server runs on the host that serves the bundle, on the port that `npm run dev` sets. */
export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}
