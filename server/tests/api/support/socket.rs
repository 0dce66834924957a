//! A WebSocket client for `/ws`.

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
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

    async fn receive_message(&mut self) -> Message {
        loop {
            let message = tokio::time::timeout(WAIT_TIMEOUT, self.0.next()).await;
            let message = message
                .expect("no message before WAIT_TIMEOUT")
                .unwrap()
                .unwrap();
            if !message.is_ping() {
                return message;
            }
        }
    }
}
