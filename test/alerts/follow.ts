import { changedEvents } from '@/server/alerts/advance';

/** Gives a function that applies one good poll, with no database, and returns every event so far. */
export function followEvents() {
  const events = new Map();
  return (bulletins, at) => {
    for (const event of changedEvents([...events.values()], {
      source: 'test',
      bulletins,
      at,
      isGood: true,
    })) {
      events.set(event.id, event);
    }
    return [...events.values()];
  };
}
