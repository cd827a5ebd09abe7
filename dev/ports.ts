/** The ports of `npm run dev`. */
export const DEVELOPMENT_PORTS = {
  api: 8080,
  phone: 8081,
  preview: 8082,
  print: 8083,
  smtp: 8084,
} as const;
