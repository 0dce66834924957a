const READY_TIMEOUT_MS = 15_000;
const SESSION_ENDED_CLOSE_CODE = 4401;

export function createSocketApi({ apiBaseUrl, createSocket, getToken, onUnauthorized }) {
  /**
   * Opens one authenticated connection and returns the function that closes it. `onClose` fires
   * once if the connection fails or drops, but not if the session ends or that function is called.
   */
  function openSocket({ onReady, onTopicChange, onClose }) {
    const token = getToken();
    const socket = createSocket(`${apiBaseUrl.replace(/^http/, 'ws')}/ws`);
    const readyTimer = setTimeout(handleClose, READY_TIMEOUT_MS);

    function closeSocket() {
      clearTimeout(readyTimer);
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    }

    function handleClose(event) {
      closeSocket();
      if (event?.code === SESSION_ENDED_CLOSE_CODE) {
        onUnauthorized();
      } else {
        onClose();
      }
    }

    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onclose = handleClose;
    socket.onmessage = ({ data }) => {
      const message = JSON.parse(data);
      if (message.type === 'ready') {
        clearTimeout(readyTimer);
        onReady();
      } else if (message.type === 'changed') {
        onTopicChange(message.topic);
      }
    };
    return closeSocket;
  }

  return { openSocket };
}
