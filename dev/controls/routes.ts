import { readFile } from 'node:fs/promises';
import * as z from 'zod';
import { projectPath } from '@/server/platform/paths';
import type { Server } from '@/server/server';
import type { Controls } from './controls';

/** The control page at /dev, and a POST route for each control. */
export function serveControls(server: Server, controls: Controls): void {
  const { api } = server.platform;
  const hidden = { schema: { hide: true } };
  api.get('/dev', hidden, async (_request, reply) =>
    reply.type('text/html').send(await readFile(projectPath('dev/controls/page.html'))),
  );
  api.get('/dev/controls', hidden, () =>
    controls.all.map(({ name, label, input }) => ({
      name,
      label,
      fields: z.toJSONSchema(input, { io: 'input' }).properties,
    })),
  );
  for (const control of controls.all) {
    api.post(
      `/dev/controls/${control.name}`,
      { schema: { hide: true, body: control.input } },
      async ({ body }) => (await control.run(body, server)) ?? {},
    );
  }
}
