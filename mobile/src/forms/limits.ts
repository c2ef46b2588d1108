/** The server's input limits. limits.test.ts compares them with the OpenAPI file. */
export const LIMITS = {
  nameLength: 60,
  minDescriptionLength: 20,
  descriptionLength: 1000,
  addressLength: 300,
  noteLength: 500,
  bioLength: 1000,
  messageLength: 2000,
  assistantTextLength: 1000,
  requestPhotoCount: 6,
  portfolioPhotoCount: 30,
  price: 50_000,
  inspectionFee: 500,
  minArrivalMinutes: 15,
  arrivalMinutes: 2880,
} as const;
