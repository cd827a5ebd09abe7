use std::{
    future::pending,
    net::SocketAddr,
    path::{Path, PathBuf},
    sync::Arc,
};

use sqlx::MySqlPool;
use tempfile::TempDir;
use tokio::net::TcpListener;
use trajeto_server::{
    config::Config,
    database::connect_pool,
    mail::{Mailer, send_queued_mail},
    server::serve_api,
    state::{AppState, create_state},
};

use super::{ApiClient, OperatorClient, SmtpServer};

pub const JWT_SECRET: &str = "a-test-secret-of-at-least-32-bytes";
pub const MAIL_FROM: &str = "Trajeto <no-reply@trajeto.test>";

/// The API served in this process, without the scheduler: tests run the jobs themselves.
#[derive(Clone)]
pub struct TestApp {
    pub address: SocketAddr,
    pub state: AppState,
    pub smtp: SmtpServer,
    storage_directory: Arc<TempDir>,
}

pub async fn start_operator(pool: MySqlPool) -> (TestApp, OperatorClient) {
    let app = TestApp::start(pool).await;
    let operator = app.sign_up_operator().await;
    (app, operator)
}

impl TestApp {
    pub async fn start(pool: MySqlPool) -> Self {
        Self::start_with(pool, |_| {}).await
    }

    pub async fn start_with(pool: MySqlPool, configure: impl FnOnce(&mut Config)) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let storage_directory = Arc::new(TempDir::new().unwrap());
        let smtp = SmtpServer::start().await;
        let mut config = Config {
            database_url: String::new(),
            jwt_secret: JWT_SECRET.into(),
            bind_address: listener.local_addr().unwrap(),
            storage_directory: storage_directory.path().into(),
            smtp_url: smtp.url.clone(),
            mail_from: MAIL_FROM.parse().unwrap(),
            cors_allowed_origins: vec![],
            trusted_proxy_count: 1,
        };
        configure(&mut config);
        let server_pool = connect_pool((*pool.connect_options()).clone()).await.unwrap();
        let state = create_state(&config, server_pool).await.unwrap();
        let app =
            Self { address: config.bind_address, state: state.clone(), smtp, storage_directory };
        tokio::spawn(async move { serve_api(listener, state, &config, pending()).await.unwrap() });
        app
    }

    pub fn create_signed_out_client(&self) -> ApiClient {
        ApiClient::new(self.address)
    }

    pub async fn sign_up_operator(&self) -> OperatorClient {
        OperatorClient::sign_up(self.address).await
    }

    pub async fn run_mail_job(&self) {
        let mailer = Mailer::new(&self.smtp.url, MAIL_FROM.parse().unwrap()).unwrap();
        send_queued_mail(&self.state.pool, &mailer).await.unwrap();
    }

    /// For arranging what the API cannot, such as the passing of time.
    pub async fn execute_sql(&self, statement: &'static str) {
        sqlx::query(statement).execute(&self.state.pool).await.unwrap();
    }

    pub async fn count_rows(&self, table: &str) -> i64 {
        let statement = sqlx::AssertSqlSafe(format!("SELECT COUNT(*) FROM {table}"));
        sqlx::query_scalar(statement).fetch_one(&self.state.pool).await.unwrap()
    }

    pub fn count_stored_files(&self) -> usize {
        list_files(self.storage_directory.path()).len()
    }
}

fn list_files(path: &Path) -> Vec<PathBuf> {
    if path.is_file() {
        return vec![path.into()];
    }
    path.read_dir().unwrap().flat_map(|entry| list_files(&entry.unwrap().path())).collect()
}
