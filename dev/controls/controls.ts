import type * as z from 'zod';
import type { Server } from '@/server/server';

/** A lever on the stand-ins: a form on the control page, and a route that tests call. */
export interface Control<Input extends z.ZodObject = z.ZodObject> {
  /** Such as `alerts/issue`. The first part groups it on the page. */
  name: string;
  label: string;
  /** Flat fields: numbers, strings, booleans and enums, with defaults where one makes sense. */
  input: Input;
  run(input: z.output<Input>, server: Server): unknown;
}

type Reaction = (server: Server) => unknown;

export type Controls = ReturnType<typeof createControls>;

export function createControls() {
  const all: Control[] = [];
  const reactions = { start: [] as Reaction[], weatherMoved: [] as Reaction[] };
  return {
    all,
    add: <Input extends z.ZodObject>(control: Control<Input>) => void all.push(control),
    /**
     * `start` comes before the server listens: fill what the first screen needs.
     * `weatherMoved` follows a jump of the clock or the atmosphere: drop and remake what came from it.
     */
    on: (event: keyof typeof reactions, reaction: Reaction) => void reactions[event].push(reaction),
    async announce(event: keyof typeof reactions, server: Server) {
      for (const reaction of reactions[event]) await reaction(server);
    },
  };
}
