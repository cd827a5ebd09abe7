use std::net::SocketAddr;

use anyhow::Context;
use axum::serve::ListenerExt;
use sqlx::{MySqlPool, mysql::MySqlConnectOptions};
use tokio::{
    net::TcpListener,
    signal::unix::{SignalKind, signal},
};

use crate::{
    config::Config,
    database, jobs,
    mail::Mailer,
    router,
    state::{AppState, create_state},
};

/// Migrates the database, then serves until SIGINT or SIGTERM and lets running requests finish.
pub async fn run_server(config: Config) -> anyhow::Result<()> {
    let mailer = Mailer::new(&config.smtp_url, config.mail_from.clone())?;
    let pool = open_database(&config.database_url).await?;
    let state = create_state(&config, pool.clone()).await?;
    let listener = TcpListener::bind(config.bind_address)
        .await
        .with_context(|| format!("cannot listen on BIND_ADDRESS {}", config.bind_address))?;
    let shutdown_signal = listen_for_shutdown()?;
    let mut scheduler = jobs::start_scheduler(state.clone(), mailer).await?;

    tracing::info!("listening on {}", listener.local_addr()?);
    serve_api(listener, state, &config, shutdown_signal).await?;

    scheduler.shutdown().await?;
    pool.close().await;
    tracing::info!("shut down");
    Ok(())
}

pub async fn serve_api(
    listener: TcpListener,
    state: AppState,
    config: &Config,
    shutdown_signal: impl Future<Output = ()> + Send + 'static,
) -> anyhow::Result<()> {
    let router = router::build_router(state, &config.cors_allowed_origins)?;
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!(%error, "cannot set TCP_NODELAY");
        }
    });
    axum::serve(listener, router.into_make_service_with_connect_info::<SocketAddr>())
        .with_graceful_shutdown(shutdown_signal)
        .await?;
    Ok(())
}

async fn open_database(database_url: &str) -> anyhow::Result<MySqlPool> {
    let options: MySqlConnectOptions = database_url.parse().context("DATABASE_URL is invalid")?;
    let address = format!("{}:{}", options.get_host(), options.get_port());
    let pool = database::connect_pool(options)
        .await
        .with_context(|| format!("cannot connect to the database at {address} (DATABASE_URL)"))?;
    sqlx::migrate!().run(&pool).await.context("cannot migrate the database")?;
    Ok(pool)
}

fn listen_for_shutdown() -> std::io::Result<impl Future<Output = ()>> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    Ok(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("waiting for running requests to finish");
    })
}
