// The Expo CLI as a child process that ends with its parent, even if the parent gets SIGKILL.
process.on('disconnect', () => process.exit());
require('expo/bin/cli');
