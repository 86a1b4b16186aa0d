/** Lets a Node script import the `.sql` migrations, which Babel inlines for Metro and Jest. */
const { readFileSync } = require('node:fs');

require.extensions['.sql'] = (module, fileName) => {
  module.exports = readFileSync(fileName, 'utf8');
};
