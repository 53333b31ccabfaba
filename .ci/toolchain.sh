# Where `.ci/run` installs its toolchains. Sourced by `.ci/run` and `.ci/with-swift`.
toolchain_directory=${BUTTON_RELAY_TOOLCHAIN_DIRECTORY:-/opt/button-relay}
node_24_prefix=$toolchain_directory/node-24
node_20_prefix=$toolchain_directory/node-20
ntfy_prefix=$toolchain_directory/ntfy
debian_13_root=$toolchain_directory/debian-13
