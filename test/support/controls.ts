/** Works the control page's levers on a running dev server. */
export const controlsAt = (address: string) =>
  async function control(name: string, input = {}) {
    const reply = await fetch(`${address}/dev/controls/${name}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(input),
    });
    if (!reply.ok) throw new Error(`The control ${name} failed: ${await reply.text()}`);
    return reply.json();
  };
