import { getStem, splitIntoWords } from './searchText';

const CONNECTORS = `
  a an and in n of on or some the with
  al con de del e el en la las los o un una y`;

/** Words for a preparation, a size or a container, which do not change what the food is. */
const MODIFIERS = `
  baked boiled breaded canned chopped cold cooked fresh fried frozen grated grilled homemade hot iced
  mashed mixed plain poached raw roast roasted sauteed shredded sliced smoked steamed sweet tinned toasted
  baby big half large small bottle bowl can cup glass piece plate portion serving side slice
  ahumado asada asado casera casero cocida cocido congelada congelado cruda crudo fresca fresco fria frio
  frita frito guisada guisado horno natural picada picado plancha rallada rallado salteada salteado vapor
  grande media medio pequena pequeno copa lata pieza plato racion rebanada taza trozo vaso`;

const connectorStems = new Set(splitIntoWords(CONNECTORS).map(getStem));
const modifierStems = new Set(splitIntoWords(MODIFIERS).map(getStem));

export function isConnector(stem: string): boolean {
  return connectorStems.has(stem);
}

export function isModifier(stem: string): boolean {
  return modifierStems.has(stem);
}
