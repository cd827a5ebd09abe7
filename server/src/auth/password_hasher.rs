use std::sync::Arc;

use anyhow::Context;
use argon2::{
    Algorithm, Argon2, Block, Params, Version,
    password_hash::phc::{Output, ParamsString, PasswordHash, Salt},
};
use tokio::sync::Mutex;

/// Argon2id, one hash at a time in one reused 19 MiB buffer. argon2's own `PasswordHasher`
/// allocates per call, and the allocator then retains a buffer for every thread that has hashed.
#[derive(Default)]
pub struct PasswordHasher {
    memory: Arc<Mutex<Vec<Block>>>,
}

impl PasswordHasher {
    /// Returns a PHC string.
    pub async fn hash_password(&self, password: String) -> anyhow::Result<String> {
        let salt = Salt::new(&rand::random::<[u8; Salt::RECOMMENDED_LENGTH]>())?;
        let password_hash = PasswordHash {
            algorithm: Algorithm::Argon2id.ident(),
            version: Some(Version::V0x13.into()),
            params: ParamsString::try_from(&Params::DEFAULT)?,
            salt: Some(salt),
            hash: Some(self.compute_output(password, salt, Params::DEFAULT).await?),
        };
        Ok(password_hash.to_string())
    }

    pub async fn verify_password(
        &self,
        password: String,
        password_hash: &str,
    ) -> anyhow::Result<bool> {
        let stored = PasswordHash::new(password_hash)?;
        let salt = stored.salt.context("password_hash has no salt")?;
        let output = self.compute_output(password, salt, Params::try_from(&stored)?).await?;
        // `Output` compares in constant time.
        Ok(stored.hash == Some(output))
    }

    async fn compute_output(
        &self,
        password: String,
        salt: Salt,
        params: Params,
    ) -> anyhow::Result<Output> {
        let mut memory = self.memory.clone().lock_owned().await;
        tokio::task::spawn_blocking(move || {
            memory.resize(params.block_count(), Block::default());
            let mut output = [0; Params::DEFAULT_OUTPUT_LEN];
            Argon2::new(Algorithm::Argon2id, Version::V0x13, params)
                .hash_password_into_with_memory(
                    password.as_bytes(),
                    &salt,
                    &mut output,
                    &mut *memory,
                )?;
            Ok(Output::new(&output)?)
        })
        .await?
    }
}

#[cfg(test)]
mod tests {
    use argon2::{Argon2, PasswordHash, PasswordVerifier};

    use super::PasswordHasher;

    #[tokio::test]
    async fn hash_password_produces_a_standard_phc_string() {
        let password_hash =
            PasswordHasher::default().hash_password("senha forte".into()).await.unwrap();

        let parsed = PasswordHash::new(&password_hash).unwrap();
        assert!(Argon2::default().verify_password(b"senha forte", &parsed).is_ok());
    }
}
