use std::{fs, net::SocketAddr, process::ExitStatus};

use sqlx::{ConnectOptions, mysql::MySqlConnectOptions};
use tempfile::TempDir;
use tokio::process::{Child, Command};

use super::{
    SmtpServer,
    app::{JWT_SECRET, MAIL_FROM},
    wait_until,
};

/// The real binary as a child process, which is killed when this is dropped.
pub struct ServerProcess {
    pub smtp: SmtpServer,
    child: Child,
    directory: TempDir,
}

impl ServerProcess {
    /// `variables` add to, or replace, a valid environment.
    pub async fn spawn(database: &MySqlConnectOptions, variables: &[(&str, &str)]) -> Self {
        let directory = TempDir::new().unwrap();
        let smtp = SmtpServer::start().await;
        let log_file = fs::File::create(directory.path().join("log")).unwrap();
        let child = Command::new(env!("CARGO_BIN_EXE_trajeto-server"))
            .env_clear()
            .env("DATABASE_URL", database.to_url_lossy().as_str())
            .env("JWT_SECRET", JWT_SECRET)
            .env("BIND_ADDRESS", "127.0.0.1:0")
            .env("STORAGE_DIRECTORY", directory.path().join("storage"))
            .env("SMTP_URL", &smtp.url)
            .env("MAIL_FROM", MAIL_FROM)
            .envs(variables.iter().copied())
            .stdout(log_file.try_clone().unwrap())
            .stderr(log_file)
            .kill_on_drop(true)
            .spawn()
            .unwrap();
        Self { smtp, child, directory }
    }

    pub async fn wait_for_address(&self) -> SocketAddr {
        let find_address =
            || self.read_log().split_once("listening on ")?.1.split_once('\n')?.0.parse().ok();
        wait_until("the server listens", async || find_address().is_some()).await;
        find_address().unwrap()
    }

    pub fn read_log(&self) -> String {
        String::from_utf8_lossy(&fs::read(self.directory.path().join("log")).unwrap()).into()
    }

    pub async fn send_signal(&self, signal: &str) {
        let command = format!("kill -{signal} {}", self.child.id().unwrap());
        assert!(Command::new("sh").args(["-c", &command]).status().await.unwrap().success());
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        tokio::time::timeout(super::WAIT_TIMEOUT, self.child.wait()).await.unwrap().unwrap()
    }
}
