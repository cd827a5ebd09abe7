//! Files on disk. Paths are built from ids, never from request text:
//! `<company>/logo.png` and `<company>/<booking>/<kind>.pdf`.

mod upload;

use std::{
    io::ErrorKind,
    path::{Path, PathBuf},
};

use anyhow::Context;
use axum::{
    body::Body,
    http::header,
    response::{IntoResponse, Response},
};
use tempfile::TempPath;
use tokio::fs;
use tokio_util::io::ReaderStream;
use uuid::Uuid;

pub use self::upload::{FileContent, FileFormat, FileUpload, PDF, PNG};
use crate::error::{ApiError, ApiResult};

/// Each read is a round trip to a blocking thread, and a typical PDF or logo fits in one.
const READ_BUFFER_BYTES: usize = 128 * 1024;

pub fn get_company_directory(company_id: Uuid) -> String {
    company_id.to_string()
}

pub fn get_booking_directory(company_id: Uuid, booking_id: Uuid) -> String {
    format!("{}/{booking_id}", get_company_directory(company_id))
}

pub struct Storage {
    root_directory: PathBuf,
    /// Inside `root_directory`, because a rename is atomic only within one file system.
    upload_directory: PathBuf,
}

impl Storage {
    /// Creates the directory if needed, and removes the partial uploads that a crash left.
    pub async fn open(root_directory: &Path) -> anyhow::Result<Self> {
        const UPLOAD_DIRECTORY: &str = "partial-uploads";
        let storage = Self {
            root_directory: root_directory.to_owned(),
            upload_directory: root_directory.join(UPLOAD_DIRECTORY),
        };
        storage.remove_directory(UPLOAD_DIRECTORY).await;
        fs::create_dir_all(&storage.upload_directory).await.with_context(|| {
            format!("cannot write to STORAGE_DIRECTORY {}", root_directory.display())
        })?;
        Ok(storage)
    }

    /// Atomically replaces the file at `path` with a completed upload.
    pub async fn store_file(&self, upload: TempPath, path: &str) -> ApiResult<()> {
        let destination = self.root_directory.join(path);
        if let Some(directory) = destination.parent() {
            fs::create_dir_all(directory).await?;
        }
        Ok(fs::rename(&upload, destination).await?)
    }

    pub async fn send_file(&self, path: &str, format: &FileFormat) -> ApiResult<Response> {
        let file = match fs::File::open(self.root_directory.join(path)).await {
            Err(error) if error.kind() == ErrorKind::NotFound => {
                return Err(ApiError::RouteNotFound);
            }
            result => result?,
        };
        let content_length = file.metadata().await?.len().to_string();
        let headers = [
            (header::CONTENT_TYPE, format.content_type),
            (header::CONTENT_LENGTH, &content_length),
            (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
        ];
        let stream = ReaderStream::with_capacity(file, READ_BUFFER_BYTES);
        Ok((headers, Body::from_stream(stream)).into_response())
    }

    pub async fn remove_file(&self, path: &str) {
        log_removal_failure(path, fs::remove_file(self.root_directory.join(path)).await);
    }

    pub async fn remove_directory(&self, path: &str) {
        log_removal_failure(path, fs::remove_dir_all(self.root_directory.join(path)).await);
    }
}

/// A file that outlives its record is unreachable, so the request still succeeds.
fn log_removal_failure(path: &str, result: std::io::Result<()>) {
    if let Err(error) = result
        && error.kind() != ErrorKind::NotFound
    {
        tracing::error!(path, %error, "cannot remove from storage");
    }
}
