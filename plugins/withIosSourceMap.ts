import { withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

/**
 * With SOURCEMAP_FILE set, Hermes writes its debug information there and not into the shipped
 * bytecode, which is then a fifth smaller. Android's release build does this by default.
 */
const withIosSourceMap: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    // The `xcode` package has no type declarations.
    const project = mod.modResults as {
      addBuildProperty(name: string, value: string, configuration: string): void;
    };
    project.addBuildProperty('SOURCEMAP_FILE', '"$(PROJECT_DIR)/main.jsbundle.map"', 'Release');
    return mod;
  });

export default withIosSourceMap;
