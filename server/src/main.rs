use clap::{Parser, Subcommand};
use tracing_subscriber::EnvFilter;
use trajeto_server::{config::Config, openapi, server};

const DEFAULT_LOG_FILTER: &str = "warn,trajeto_server=info";

/// Without a command, migrates the database and serves the API. Settings come from the environment.
#[derive(Parser)]
#[command(version)]
struct Arguments {
    #[command(subcommand)]
    command: Option<Command>,
}

#[derive(Subcommand)]
enum Command {
    /// Print the OpenAPI document.
    Openapi,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    match Arguments::parse().command {
        Some(Command::Openapi) => println!("{}", openapi::build_document().to_pretty_json()?),
        None => {
            let filter =
                EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into());
            tracing_subscriber::fmt().with_env_filter(filter).init();
            server::run_server(Config::from_environment()).await?;
        }
    }
    Ok(())
}
