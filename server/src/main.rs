//! Starts the server with the configuration in the process environment.

#[cfg(all(target_os = "linux", target_env = "gnu"))]
mod allocator;

use std::io::IsTerminal;

use tokio::signal::unix::{SignalKind, signal};
use tracing_subscriber::EnvFilter;
use voice_do_server::{app::Application, config::Environment, jobs};

fn main() -> anyhow::Result<()> {
    #[cfg(all(target_os = "linux", target_env = "gnu"))]
    allocator::configure_allocator();
    run_server()
}

#[tokio::main]
async fn run_server() -> anyhow::Result<()> {
    let environment: Environment = std::env::vars_os()
        .map(|(name, value)| (name.display().to_string(), value.display().to_string()))
        .collect();
    tracing_subscriber::fmt()
        .with_env_filter(EnvFilter::try_new(
            environment
                .get("RUST_LOG")
                .unwrap_or("warn,voice_do_server=info"),
        )?)
        .with_ansi(std::io::stdout().is_terminal())
        .init();

    let application = Application::build(&environment).await?;
    let mut scheduler = jobs::start_scheduler(&application.state).await?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    tracing::info!("listening on http://{}", application.address);
    application
        .run_until(async {
            tokio::select! {
                _ = interrupt.recv() => {}
                _ = terminate.recv() => {}
            }
        })
        .await?;
    scheduler.shutdown().await?;
    tracing::info!("stopped");
    Ok(())
}
