//! A WebSocket client for `/ws`.

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::{io::AsyncReadExt, net::TcpStream, time::timeout};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async, tungstenite::Message};

use super::{TestClient, WAIT_TIMEOUT};

pub struct TestSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl TestSocket {
    pub async fn connect(client: &TestClient) -> Self {
        let url = client.base_url.replacen("http", "ws", 1) + "/ws";
        Self(connect_async(url).await.unwrap().0)
    }

    /// Connects with the client's token, and waits until the server is ready.
    pub async fn authenticate(client: &TestClient) -> Self {
        let mut socket = Self::connect(client).await;
        socket.send_json(json!({ "token": client.token })).await;
        assert_eq!(socket.receive_json().await, json!({ "type": "ready" }));
        socket
    }

    pub async fn send_json(&mut self, message: Value) {
        self.0
            .send(Message::text(message.to_string()))
            .await
            .unwrap();
    }

    pub async fn receive_json(&mut self) -> Value {
        match self.receive_message().await {
            Message::Text(text) => serde_json::from_str(&text).unwrap(),
            message => panic!("expected a text message, received {message:?}"),
        }
    }

    pub async fn receive_close_code(&mut self) -> u16 {
        match self.receive_message().await {
            Message::Close(Some(frame)) => frame.code.into(),
            message => panic!("expected a close frame, received {message:?}"),
        }
    }

    /// Reads from the TCP stream, so no ping is answered. The last two bytes are the close code.
    pub async fn receive_close_code_without_pongs(&mut self) -> u16 {
        let mut bytes = Vec::new();
        let reading = self.0.get_mut().read_to_end(&mut bytes);
        timeout(WAIT_TIMEOUT, reading).await.unwrap().unwrap();
        u16::from_be_bytes(*bytes.last_chunk().unwrap())
    }

    /// Returns the next message, which can be a ping.
    pub async fn receive_frame(&mut self) -> Message {
        let message = timeout(WAIT_TIMEOUT, self.0.next()).await;
        message
            .expect("no message before WAIT_TIMEOUT")
            .unwrap()
            .unwrap()
    }

    async fn receive_message(&mut self) -> Message {
        let receiving = async {
            loop {
                let message = self.receive_frame().await;
                if !message.is_ping() {
                    return message;
                }
            }
        };
        timeout(WAIT_TIMEOUT, receiving)
            .await
            .expect("only pings before WAIT_TIMEOUT")
    }
}
