/** Returns the response's JSON body, or null for any other body, such as a captive portal's. */
export function readJsonBody(response) {
  return response.json().catch(() => null);
}
