<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Petrel controls</title>
  <style>
    body {
      margin: 0 auto;
      max-width: 1100px;
      padding: 24px 16px;
      background: #f4eee3;
      color: #0c2547;
      font:
        15px system-ui,
        sans-serif;
    }
    h2 {
      margin: 28px 0 10px;
      font-size: 13px;
      letter-spacing: 0.08em;
      text-transform: uppercase;
    }
    h3 {
      margin: 0;
      font-size: 16px;
    }
    section {
      display: grid;
      grid-template-columns: repeat(auto-fill, minmax(280px, 1fr));
      gap: 14px;
      align-items: start;
    }
    form {
      display: grid;
      gap: 10px;
      padding: 16px;
      border-radius: 24px;
      background: white;
    }
    label {
      display: flex;
      justify-content: space-between;
      align-items: center;
      gap: 12px;
    }
    input:not([type='checkbox']),
    select {
      box-sizing: border-box;
      width: 55%;
      padding: 8px;
      font: inherit;
    }
    button {
      padding: 12px;
      border: 0;
      border-radius: 99px;
      background: #0e6b93;
      color: white;
      font: inherit;
      cursor: pointer;
    }
    output {
      max-height: 8em;
      overflow: auto;
      overflow-wrap: anywhere;
      color: #4f6885;
    }
    output:empty {
      display: none;
    }
  </style>
  <h1>Petrel controls</h1>
  <p>These move the stand-ins. Pull to refresh in <a href="/" target="_blank">the app</a> to see a change.</p>
  <script type="module">
    function element(tag, properties, ...children) {
      const node = Object.assign(document.createElement(tag), properties);
      node.append(...children);
      return node;
    }

    function inputFor(name, field) {
      if (field.enum)
        return element(
          'select',
          { name },
          ...field.enum.map((value) => new Option(value, value, false, value === field.default)),
        );
      if (field.type === 'boolean')
        return element('input', { name, type: 'checkbox', checked: field.default });
      return element('input', {
        name,
        type: field.type === 'string' ? 'text' : 'number',
        step: 'any',
        value: field.default ?? '',
      });
    }

    function valueOf(input) {
      if (input.type === 'checkbox') return input.checked;
      if (input.value === '') return undefined;
      return input.type === 'number' ? input.valueAsNumber : input.value;
    }

    function formFor({ name, label, fields }) {
      const inputs = Object.entries(fields).map(([field, schema]) => inputFor(field, schema));
      const output = element('output');
      async function onsubmit(event) {
        event.preventDefault();
        output.value = 'Working…';
        const body = JSON.stringify(Object.fromEntries(inputs.map((input) => [input.name, valueOf(input)])));
        const reply = await fetch(`/dev/controls/${name}`, {
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          body,
        });
        const text = await reply.text();
        output.value = text === '{}' ? 'Done' : text;
      }
      const rows = inputs.map((input) => element('label', {}, input.name, input));
      return element(
        'form',
        { onsubmit },
        element('h3', {}, label),
        ...rows,
        element('button', {}, 'Apply'),
        output,
      );
    }

    const controls = await (await fetch('/dev/controls')).json();
    for (const [group, members] of Map.groupBy(controls, ({ name }) => name.split('/')[0])) {
      document.body.append(element('h2', {}, group), element('section', {}, ...members.map(formFor)));
    }
  </script>
</html>
