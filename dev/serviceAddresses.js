/** The ports that `npm run dev` listens on, besides the Firebase emulators'. */
export const DEVELOPMENT_PORTS = { preview: 8081, gateway: 11783, control: 11784, tiles: 11785 };
