//! The shared state, and the server's start and graceful shutdown.

use std::{
    net::{SocketAddr, TcpListener},
    sync::Arc,
    time::Duration,
};

use actix_web::{
    App, HttpRequest, HttpServer,
    dev::Server,
    http::header,
    middleware::{Compress, DefaultHeaders, from_fn},
    web::Data,
};
use anyhow::Context;
use ipnet::IpNet;
use sqlx::{PgPool, postgres::PgListener};
use tokio::{task::JoinSet, time::timeout};
use utoipa_actix_web::AppExt;

use crate::{
    accounts::{PasswordHasher, SessionKeys},
    ai, billing, captures,
    config::{Config, Environment},
    database::connect_database,
    events::{self, EventBus},
    identity, mail, password_reset, request, research, routes,
    shutdown::WorkTracker,
};

const DRAIN_TIMEOUT: Duration = Duration::from_secs(30);
/// The time after the drain for responses to reach their clients.
const CLOSE_TIMEOUT: Duration = Duration::from_secs(5);
/// Longer than a proxy keeps an idle connection, so the server never closes one that is being reused.
const KEEP_ALIVE_TIMEOUT: Duration = Duration::from_secs(150);

pub struct AppState {
    pub pool: PgPool,
    /// The base of the links that the server hands out, with no trailing slash.
    pub public_url: String,
    pub trusted_proxies: Vec<IpNet>,
    pub ping_interval: Duration,
    pub session_keys: SessionKeys,
    pub password_hasher: PasswordHasher,
    pub events: EventBus,
    pub work: WorkTracker,
    pub ai: Arc<dyn ai::AiBackend>,
    pub audio_budgets: captures::AudioBudgets,
    pub search: research::SearchClient,
    pub billing: billing::Stores,
    pub identity: identity::IdentityProviders,
    /// `None` when mail is not configured.
    pub mailer: Option<mail::Mailer>,
    pub reset_code_hasher: password_reset::ResetCodeHasher,
}

impl AppState {
    pub fn from_request(request: &HttpRequest) -> &Data<Self> {
        request
            .app_data()
            .expect("Application::build registers AppState")
    }
}

pub struct Application {
    pub address: SocketAddr,
    pub state: Data<AppState>,
    server: Server,
    event_listener: PgListener,
}

impl Application {
    /// Validates the configuration, applies pending migrations and binds the listener.
    pub async fn build(environment: &Environment) -> anyhow::Result<Self> {
        let config = Config::from_environment(environment)?;
        let pool = connect_database(&config).await?;
        let listener = TcpListener::bind(&config.bind_address)
            .with_context(|| format!("cannot listen on BIND_ADDRESS ({})", config.bind_address))?;
        let address = listener.local_addr()?;

        let state = Data::new(AppState {
            pool,
            public_url: match config.public_url {
                Some(url) => url.as_str().trim_end_matches('/').to_owned(),
                None => format!("http://{address}"),
            },
            trusted_proxies: config.trusted_proxies,
            ping_interval: config.ping_interval,
            session_keys: SessionKeys::new(&config.session_secret)?,
            password_hasher: PasswordHasher::default(),
            events: EventBus::default(),
            work: WorkTracker::default(),
            ai: ai::create_backend(environment)?,
            audio_budgets: captures::AudioBudgets::default(),
            search: research::SearchClient::from_environment(environment)?,
            billing: billing::Stores::from_environment(environment)?,
            identity: identity::IdentityProviders::from_environment(environment)?,
            mailer: mail::Mailer::from_environment(environment)?,
            reset_code_hasher: password_reset::ResetCodeHasher::new(&config.session_secret)?,
        });
        let event_listener = events::connect_listener(&state.pool).await?;
        let server = create_server(state.clone(), listener)?;
        Ok(Self {
            address,
            state,
            server,
            event_listener,
        })
    }

    /// Serves until `shutdown` completes, then finishes the requests and captures in progress.
    pub async fn run_until(self, shutdown: impl Future<Output = ()>) -> anyhow::Result<()> {
        let mut background_tasks = JoinSet::new();
        background_tasks.spawn(events::run_notifier(self.state.clone()));
        background_tasks.spawn(events::run_listener(
            self.state.clone(),
            self.event_listener,
        ));
        background_tasks.spawn(captures::run_lease_recovery(self.state.clone()));

        let server_handle = self.server.handle();
        let mut server = tokio::spawn(self.server);
        tokio::select! {
            result = &mut server => return Ok(result??),
            () = shutdown => {}
        }
        if timeout(DRAIN_TIMEOUT, self.state.work.drain_work())
            .await
            .is_err()
        {
            tracing::warn!("work is still in progress after {DRAIN_TIMEOUT:?}");
        }
        background_tasks.shutdown().await;
        let flush_result = events::flush_outbox(&self.state).await;

        let stopping = server_handle.stop(true);
        // An open socket would otherwise hold the server until CLOSE_TIMEOUT.
        self.state.events.disconnect_all();
        stopping.await;
        server.await??;
        flush_result
    }
}

fn create_server(state: Data<AppState>, listener: TcpListener) -> std::io::Result<Server> {
    let server = HttpServer::new(move || {
        App::new()
            .into_utoipa_app()
            .app_data(state.clone())
            .configure(routes::register_routes)
            .into_app()
            .wrap(Compress::default())
            // Keeps users' data out of proxies and out of the phone's HTTP cache.
            .wrap(
                DefaultHeaders::new()
                    .add((header::CACHE_CONTROL, "no-store"))
                    .add((header::X_CONTENT_TYPE_OPTIONS, "nosniff")),
            )
            .wrap(from_fn(request::log_request))
            .wrap(from_fn(request::detach_handler))
    });
    Ok(server
        .disable_signals()
        .shutdown_timeout(CLOSE_TIMEOUT.as_secs())
        .keep_alive(KEEP_ALIVE_TIMEOUT)
        .tcp_nodelay(true)
        .listen(listener)?
        .run())
}
