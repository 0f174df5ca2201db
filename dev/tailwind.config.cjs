const path = require('node:path');
const client = require('../client/tailwind.config');

module.exports = { ...client, content: [...client.content, path.join(__dirname, 'preview/standIns/*.tsx')] };
