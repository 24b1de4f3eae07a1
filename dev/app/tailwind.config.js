const app = require('../../tailwind.config')

module.exports = {
  ...app,
  content: {
    relative: true,
    files: [...app.content.files.map((glob) => `../../${glob}`), './*.tsx', './map/*.tsx']
  }
}
