// The root's config, with its paths seen from this folder.
module.exports = JSON.parse(JSON.stringify(require('../app.json')).replaceAll('"./', '"../'));
