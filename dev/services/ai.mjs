import { readSpokenWords } from '../spokenAudio.mjs';
import { startJsonService } from './jsonService.mjs';

function rejectRequest(status, message) {
  console.error(`Sample AI service: ${message}`);
  return { status, body: { error: { message, type: 'invalid_request_error' } } };
}

async function handleTranscription(request) {
  const file = (await request.formData()).get('file');
  const text = readSpokenWords(new Uint8Array(await file.arrayBuffer()));
  if (text === null) {
    return rejectRequest(
      404,
      'no model is available for real audio. Set AI_BASE_URL and AI_TRANSCRIPTION_MODEL ' +
        '(and AI_API_KEY, if the service needs one) in .env.',
    );
  }
  return { body: { text } };
}

function buildSampleResearch({ task, searchResults }) {
  return {
    getItems: [
      `The tools and materials for “${task.title}”`,
      'An hour with no interruptions',
      'Sample content: no AI service is connected',
    ],
    cautions: [
      'Check what you already have before you buy anything',
      'Ask a professional if any part feels unsafe',
    ],
    steps: [
      `Read the sample guide to “${task.title}” from start to finish`,
      'Lay out everything you need',
      'Work through the guide one step at a time',
      'Check the result and tidy up',
    ],
    sourceIndexes: searchResults.slice(0, 2).map(result => result.index),
  };
}

async function completeChat(request) {
  const { model, messages, response_format: responseFormat } = await request.json();
  const schemaName = responseFormat.json_schema.name;
  if (schemaName !== 'research') {
    return rejectRequest(
      404,
      `no model is available for "${schemaName}" requests. Set AI_BASE_URL in .env, or unset ` +
        'AI_EXTRACTION_MODEL and AI_PLANNING_MODEL to use the built-in rules.',
    );
  }
  const content = JSON.stringify(buildSampleResearch(JSON.parse(messages.at(-1).content)));
  const choice = { index: 0, finish_reason: 'stop', message: { role: 'assistant', content } };
  return { body: { object: 'chat.completion', model, choices: [choice] } };
}

/** Starts a fake OpenAI-compatible service for transcription and research. */
export async function startAiService() {
  const { baseUrl, stop } = await startJsonService({
    'POST /v1/audio/transcriptions': handleTranscription,
    'POST /v1/chat/completions': completeChat,
  });
  const environment = {
    AI_BASE_URL: `${baseUrl}/v1`,
    AI_PROVIDER_NAME: 'Sample AI',
    AI_TRANSCRIPTION_MODEL: 'sample-transcription',
    AI_RESEARCH_MODEL: 'sample-research',
  };
  return { environment, stop };
}
