# Where `.ci/run` installs its toolchains. Sourced by `.ci/run` and `.ci/with-swift`.
toolchain_directory=${BUTTON_RELAY_TOOLCHAIN_DIRECTORY:-/opt/button-relay}
node_24_prefix=$toolchain_directory/node-24
node_20_prefix=$toolchain_directory/node-20
ntfy_prefix=$toolchain_directory/ntfy
node_red_version=5.0.12
node_red_prefix=$toolchain_directory/node-red-$node_red_version
debian_13_root=$toolchain_directory/debian-13
