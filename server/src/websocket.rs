//! Live updates: one actor per WebSocket, which names the topics that changed.

use std::time::Duration;

use actix::{Actor, ActorContext, ActorFutureExt, AsyncContext, StreamHandler, WrapFuture};
use actix_web::{
    HttpRequest, HttpResponse, get,
    http::StatusCode,
    web::{Data, Payload},
};
use actix_web_actors::ws::{self, CloseCode, WebsocketContext};
use futures_util::stream;
use serde::{Deserialize, Serialize};

use crate::{
    accounts::Session,
    app::AppState,
    error::{ApiError, ApiResult},
    events::{Event, Subscription, Topic},
};

const MAX_FRAME_BYTES: usize = 4 * 1024;
const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(5);
const MAX_UNANSWERED_PING_COUNT: u32 = 2;
/// Keeps the session in use, and notices its end if that event was lost.
const SESSION_RENEWAL_INTERVAL: Duration = Duration::from_mins(5);

const UNAUTHORIZED: CloseCode = CloseCode::Other(4401);
const TIMED_OUT: CloseCode = CloseCode::Other(4408);

/// Opens a WebSocket for live updates.
///
/// The client sends `{"token":"..."}` within 5 seconds. The server answers `{"type":"ready"}`,
/// then sends `{"type":"changed","topic":"..."}` with one of `tasks`, `habits`, `habitChecks`,
/// `focusSessions`, `plans`, `captures`, `research`, `account` and `usage`. Close code 4401 means
/// that the session has ended. After any other, the client reconnects and fetches what it missed.
#[utoipa::path(security(()), responses((status = 101)))]
#[get("/ws")]
pub(crate) async fn open_socket(
    request: HttpRequest,
    payload: Payload,
    state: Data<AppState>,
) -> ApiResult<HttpResponse> {
    let socket = Socket {
        state,
        session: None,
        unanswered_ping_count: 0,
    };
    ws::WsResponseBuilder::new(socket, &request, payload)
        .frame_size(MAX_FRAME_BYTES)
        .start()
        .map_err(|error| ApiError::invalid_request(format!("WebSocket handshake: {error}")))
}

#[derive(Deserialize)]
struct AuthenticationMessage {
    token: String,
}

#[derive(Serialize)]
#[serde(tag = "type", rename_all = "camelCase")]
enum ServerMessage {
    Ready,
    Changed { topic: Topic },
}

struct Socket {
    state: Data<AppState>,
    session: Option<Session>,
    unanswered_ping_count: u32,
}

type Context = WebsocketContext<Socket>;

impl Actor for Socket {
    type Context = Context;

    fn started(&mut self, context: &mut Context) {
        context.run_later(AUTHENTICATION_TIMEOUT, |socket, context| {
            if socket.session.is_none() {
                close_socket(context, TIMED_OUT);
            }
        });
        context.run_interval(self.state.ping_interval, Self::send_heartbeat);
        context.run_interval(SESSION_RENEWAL_INTERVAL, Self::verify_session);

        let mut disconnect_receiver = self.state.events.watch_disconnect();
        let disconnection = async move { disconnect_receiver.changed().await }.into_actor(self);
        context.spawn(disconnection.map(|_, _, context| close_socket(context, CloseCode::Restart)));
    }
}

impl Socket {
    fn authenticate(&mut self, text: &str, context: &mut Context) {
        let Ok(AuthenticationMessage { token }) = serde_json::from_str(text) else {
            return close_socket(context, CloseCode::Policy);
        };
        let Ok(session) = self.state.session_keys.decode_token(&token) else {
            return close_socket(context, UNAUTHORIZED);
        };
        self.session = Some(session);
        // Subscribing before the check means that a session cannot end unnoticed between them.
        let subscription = self.state.events.subscribe(session.user_id);
        self.renew_session(session, context, |context| {
            send_message(context, &ServerMessage::Ready);
            context.add_stream(stream::unfold(
                subscription,
                |mut subscription: Subscription| async {
                    Some((subscription.receive_event().await?, subscription))
                },
            ));
        });
    }

    fn verify_session(&mut self, context: &mut Context) {
        if let Some(session) = self.session {
            self.renew_session(session, context, |_| {});
        }
    }

    /// Calls `on_success` if the session is still valid, and closes the socket otherwise.
    fn renew_session(
        &self,
        session: Session,
        context: &mut Context,
        on_success: impl FnOnce(&mut Context) + 'static,
    ) {
        let pool = self.state.pool.clone();
        let renewal = async move { session.renew(&pool).await }.into_actor(self);
        context.wait(renewal.map(|result, _, context| match result {
            Ok(()) => on_success(context),
            Err(error) if error.status == StatusCode::UNAUTHORIZED => {
                close_socket(context, UNAUTHORIZED)
            }
            Err(error) => {
                tracing::error!(
                    "cannot renew a socket's session: {:#}",
                    anyhow::Error::from(error)
                );
                close_socket(context, CloseCode::Error);
            }
        }));
    }

    fn send_heartbeat(&mut self, context: &mut Context) {
        if self.unanswered_ping_count == MAX_UNANSWERED_PING_COUNT {
            close_socket(context, TIMED_OUT);
        } else {
            self.unanswered_ping_count += 1;
            context.ping(b"");
        }
    }
}

impl StreamHandler<Result<ws::Message, ws::ProtocolError>> for Socket {
    fn handle(&mut self, message: Result<ws::Message, ws::ProtocolError>, context: &mut Context) {
        self.unanswered_ping_count = 0;
        match message {
            Ok(ws::Message::Text(text)) if self.session.is_none() => {
                self.authenticate(&text, context)
            }
            Ok(ws::Message::Ping(bytes)) => context.pong(&bytes),
            Ok(ws::Message::Pong(_) | ws::Message::Nop) => {}
            Ok(ws::Message::Close(_)) => close_socket(context, CloseCode::Normal),
            Ok(_) => close_socket(context, CloseCode::Policy),
            Err(_) => close_socket(context, CloseCode::Protocol),
        }
    }
}

impl StreamHandler<Event> for Socket {
    fn handle(&mut self, event: Event, context: &mut Context) {
        match event {
            Event::Changed(topic) => send_message(context, &ServerMessage::Changed { topic }),
            Event::SessionEnded => self.verify_session(context),
        }
    }

    /// The subscription missed events, so the client has to fetch everything again.
    fn finished(&mut self, context: &mut Context) {
        close_socket(context, CloseCode::Again);
    }
}

fn send_message(context: &mut Context, message: &ServerMessage) {
    context.text(serde_json::json!(message).to_string());
}

fn close_socket(context: &mut Context, code: CloseCode) {
    context.close(Some(code.into()));
    context.stop();
}
