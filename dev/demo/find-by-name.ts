export function findByName<Entity extends { name: string }>(entities: Entity[], name: string) {
  const entity = entities.find((candidate) => candidate.name === name);
  if (!entity) throw new Error(`The demo catalog has no entity named "${name}"`);
  return entity;
}
