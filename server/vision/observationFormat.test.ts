import { OBSERVATION_JSON_SCHEMA } from './observationFormat';

type SchemaNode = {
  properties?: Record<string, SchemaNode>;
  items?: SchemaNode;
  anyOf?: SchemaNode[];
};

function listNodes(node: SchemaNode): SchemaNode[] {
  const children = [...Object.values(node.properties ?? {}), ...(node.anyOf ?? [])];
  return [node, ...children.concat(node.items ?? []).flatMap(listNodes)];
}

describe('OBSERVATION_JSON_SCHEMA', () => {
  const nodes = listNodes(JSON.parse(JSON.stringify(OBSERVATION_JSON_SCHEMA)));

  it('uses only keywords that both providers support', () => {
    expect(new Set(nodes.flatMap(Object.keys))).toEqual(
      new Set(['type', 'properties', 'required', 'additionalProperties', 'enum', 'items', 'anyOf']),
    );
  });

  it('requires every property of every object, and allows no other', () => {
    const objects = nodes.filter(({ properties }) => properties);

    expect(objects).toMatchObject(
      objects.map(({ properties }) => ({
        required: Object.keys(properties!),
        additionalProperties: false,
      })),
    );
  });
});
