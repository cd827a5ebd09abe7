use std::convert::Infallible;

use axum::{
    extract::FromRequestParts,
    http::{header, request::Parts},
};

/// The first language of the `Accept-Language` header; English unless it is Portuguese.
#[derive(Clone, Copy)]
pub enum Language {
    English,
    Portuguese,
}

impl<S: Send + Sync> FromRequestParts<S> for Language {
    type Rejection = Infallible;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> Result<Self, Infallible> {
        let value = parts.headers.get(header::ACCEPT_LANGUAGE);
        let is_portuguese =
            value.is_some_and(|value| value.as_bytes().to_ascii_lowercase().starts_with(b"pt"));
        Ok(if is_portuguese { Self::Portuguese } else { Self::English })
    }
}

pub struct Mail {
    pub subject: &'static str,
    pub body: String,
}

pub fn build_reset_code_mail(language: Language, code: &str, valid_minutes: i64) -> Mail {
    match language {
        Language::English => Mail {
            subject: "Your Trajeto password reset code",
            body: format!(
                "Enter this code in Trajeto to choose a new password:\n\n{code}\n\n\
                 It works once and expires in {valid_minutes} minutes.\n\
                 If you didn't ask for it, ignore this email. Your password stays the same.\n"
            ),
        },
        Language::Portuguese => Mail {
            subject: "Seu código para redefinir a senha do Trajeto",
            body: format!(
                "Digite este código no Trajeto para criar uma nova senha:\n\n{code}\n\n\
                 Ele só pode ser usado uma vez e expira em {valid_minutes} minutos.\n\
                 Se você não fez esse pedido, ignore este e-mail. Sua senha continua a mesma.\n"
            ),
        },
    }
}

pub fn build_password_changed_mail(language: Language) -> Mail {
    match language {
        Language::English => Mail {
            subject: "Your Trajeto password was changed",
            body: "The password of your Trajeto account was changed, and your other devices were signed out.\n\n\
                   If this wasn't you, open Trajeto and reset your password from the sign-in screen.\n"
                .to_owned(),
        },
        Language::Portuguese => Mail {
            subject: "Sua senha do Trajeto foi alterada",
            body: "A senha da sua conta no Trajeto foi alterada, e seus outros aparelhos foram desconectados.\n\n\
                   Se não foi você, abra o Trajeto e redefina sua senha na tela de entrada.\n"
                .to_owned(),
        },
    }
}
