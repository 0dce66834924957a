import { NativeModules, TurboModuleRegistry } from 'react-native';
import { resolveAppConfig } from '../config/appConfig';

export function readAppConfig() {
  const { scriptURL } = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  return resolveAppConfig(NativeModules.VoiceDoDevice.getBuildSettings(), scriptURL);
}
