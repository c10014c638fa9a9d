import openApi from '../../../server/openapi.json';
import { limits } from '../limits';

function getProperty(schemaName, propertyName) {
  const property = openApi.components.schemas[schemaName].properties[propertyName];
  return property.anyOf?.[0] ?? property;
}

it('equals the limits in the OpenAPI file', () => {
  expect(limits).toMatchObject({
    nameLength: getProperty('SongCreate', 'title').maxLength,
    bodyLength: getProperty('SongCreate', 'body').maxLength,
    noteLength: getProperty('NoteCreate', 'text').maxLength,
    minPasswordLength: getProperty('SignupRequest', 'password').minLength,
    maxPasswordLength: getProperty('SignupRequest', 'password').maxLength,
    minBpm: getProperty('SongCreate', 'bpm').minimum,
    maxBpm: getProperty('SongCreate', 'bpm').maximum,
    minTextSize: getProperty('UserUpdate', 'textSize').minimum,
    maxTextSize: getProperty('UserUpdate', 'textSize').maximum,
  });
});
