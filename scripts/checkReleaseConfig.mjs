/** Run by Gradle and Xcode. Fails a release build unless each of these settings is an HTTPS URL. */
const URL_SETTING_NAMES = ['VOICE_DO_API_BASE_URL', 'VOICE_DO_PRIVACY_URL', 'VOICE_DO_TERMS_URL'];

for (const name of URL_SETTING_NAMES) {
  const value = process.env[name] ?? '';
  if (!value.startsWith('https://') || !URL.canParse(value)) {
    console.error(`error: ${name} ("${value}") must be an https:// URL. See docs/phone-builds.md.`);
    process.exitCode = 1;
  }
}
