use axum::{
    extract::{
        DefaultBodyLimit, Multipart,
        multipart::{Field, MultipartError, MultipartRejection},
    },
    http::StatusCode,
};
use tempfile::{NamedTempFile, TempPath};
use tokio::{fs::File, io::AsyncWriteExt};
use utoipa::ToSchema;

use super::Storage;
use crate::error::{ApiError, ApiResult};

const MEBIBYTE: usize = 1024 * 1024;
const MULTIPART_OVERHEAD_BYTES: usize = 16 * 1024;

pub struct FileFormat {
    pub content_type: &'static str,
    signature: &'static [u8],
    max_bytes: usize,
}

pub const PDF: FileFormat =
    FileFormat { content_type: "application/pdf", signature: b"%PDF-", max_bytes: 10 * MEBIBYTE };
pub const PNG: FileFormat = FileFormat {
    content_type: "image/png",
    signature: b"\x89PNG\r\n\x1a\n",
    max_bytes: 5 * MEBIBYTE,
};

#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
#[expect(dead_code, reason = "only describes binary content in the OpenAPI document")]
pub struct FileContent(Vec<u8>);

#[derive(ToSchema)]
#[expect(dead_code, reason = "only describes the multipart body in the OpenAPI document")]
pub struct FileUpload {
    file: FileContent,
}

impl FileFormat {
    pub fn get_body_limit(&self) -> DefaultBodyLimit {
        DefaultBodyLimit::max(self.max_bytes + MULTIPART_OVERHEAD_BYTES)
    }

    fn convert_error(&self, error: &MultipartError) -> ApiError {
        match error.status() {
            StatusCode::PAYLOAD_TOO_LARGE => {
                ApiError::PayloadTooLarge { max_bytes: self.max_bytes }
            }
            _ => ApiError::MalformedRequest("the request body is not valid multipart/form-data"),
        }
    }
}

impl Storage {
    /// Streams the multipart field `file` to a temporary file, which is removed when dropped.
    pub async fn receive_file(
        &self,
        multipart: Result<Multipart, MultipartRejection>,
        format: &FileFormat,
    ) -> ApiResult<TempPath> {
        let mut multipart = multipart
            .map_err(|_| ApiError::UnsupportedMediaType { expected: "multipart/form-data" })?;
        while let Some(field) =
            multipart.next_field().await.map_err(|error| format.convert_error(&error))?
        {
            if field.name() == Some("file") {
                let (file, path) = NamedTempFile::new_in(&self.upload_directory)?.into_parts();
                write_field(field, File::from_std(file), format).await?;
                return Ok(path);
            }
        }
        Err(ApiError::new_required("file"))
    }
}

async fn write_field(mut field: Field<'_>, mut file: File, format: &FileFormat) -> ApiResult<()> {
    let mut byte_count = 0;
    let mut leading_bytes = Vec::new();
    while let Some(chunk) = field.chunk().await.map_err(|error| format.convert_error(&error))? {
        byte_count += chunk.len();
        if byte_count > format.max_bytes {
            return Err(ApiError::PayloadTooLarge { max_bytes: format.max_bytes });
        }
        let missing_count = format.signature.len() - leading_bytes.len();
        leading_bytes.extend(chunk.iter().take(missing_count).copied());
        file.write_all(&chunk).await?;
    }
    if leading_bytes != format.signature {
        return Err(ApiError::InvalidFile { expected: format.content_type });
    }
    // `sync_all` alone does not report a failure of the last buffered write.
    file.flush().await?;
    Ok(file.sync_all().await?)
}
