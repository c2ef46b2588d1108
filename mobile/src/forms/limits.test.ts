import openapi from '../../../server/openapi.json';
import { LIMITS } from './limits';

/** An optional property holds its constraints in its first alternative. */
function getServerLimit(reference: string) {
  const [schemaName, propertyName, constraint] = reference.split('.');
  const property = openapi.components.schemas[schemaName].properties[propertyName];
  return property[constraint] ?? property.anyOf[0][constraint];
}

const SERVER_LIMITS = {
  nameLength: 'UserUpdate.displayName.maxLength',
  minDescriptionLength: 'RequestInput.description.minLength',
  descriptionLength: 'RequestInput.description.maxLength',
  addressLength: 'RequestInput.addressText.maxLength',
  noteLength: 'OfferInput.note.maxLength',
  bioLength: 'ApplicationInput.bio.maxLength',
  messageLength: 'MessageInput.text.maxLength',
  assistantTextLength: 'AssistantInput.text.maxLength',
  requestPhotoCount: 'RequestInput.photos.maxItems',
  portfolioPhotoCount: 'ApplicationInput.portfolio.maxItems',
  price: 'OfferInput.estMax.maximum',
  inspectionFee: 'OfferInput.inspectionFee.maximum',
  minArrivalMinutes: 'OfferInput.arrivalMinutes.minimum',
  arrivalMinutes: 'OfferInput.arrivalMinutes.maximum',
};

test.each(Object.entries(LIMITS))("%s equals the server's limit", (name, limit) => {
  expect(limit).toBe(getServerLimit(SERVER_LIMITS[name]));
});
