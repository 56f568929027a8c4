const path = require('node:path');

module.exports = {
  dependencies: {
    // Each platform links only the libraries of its own FolderAccess.
    'react-native-saf-x': { platforms: { ios: null } },
    '@react-native-documents/picker': { platforms: { android: null } },
    'pilcrow-folder-access': {
      root: path.join(__dirname, 'modules/folder-access'),
      platforms: { android: null },
    },
  },
};
