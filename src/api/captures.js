import { zCapture } from './generated/schemas';

const AUDIO_UPLOAD_TIMEOUT_MS = 90_000;

export function createCapturesApi(sendRequest) {
  return {
    createTextCapture: fields =>
      sendRequest({ method: 'POST', url: '/captures', data: fields, schema: zCapture }),

    /** `audio` comes from FileStore.createUploadPart. */
    createVoiceCapture({ audio, ...fields }) {
      const data = new FormData();
      Object.entries(fields).forEach(([name, value]) => data.append(name, String(value)));
      data.append('audio', audio);
      return sendRequest({
        method: 'POST',
        url: '/captures',
        data,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: AUDIO_UPLOAD_TIMEOUT_MS,
        schema: zCapture,
      });
    },

    getCapture: captureId => sendRequest({ url: `/captures/${captureId}`, schema: zCapture }),

    deleteCapture: captureId => sendRequest({ method: 'DELETE', url: `/captures/${captureId}` }),
  };
}
