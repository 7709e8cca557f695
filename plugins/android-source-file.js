const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Writes `text` to `relativePath` under android/app/src during prebuild. */
function withAndroidSourceFile(config, relativePath, text) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const filePath = path.join(modConfig.modRequest.platformProjectRoot, 'app/src', relativePath);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, text);
      return modConfig;
    },
  ]);
}

module.exports = { withAndroidSourceFile };
