use utoipa::{
    OpenApi,
    openapi::{
        self, Content, Ref, RefOr, ResponseBuilder,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};

use crate::{
    bookings::SortOrder,
    error::ErrorBody,
    events::{EventMessage, EventsAuthentication},
    router,
};

// The listed schemas are those that no request or response body refers to.
#[derive(OpenApi)]
#[openapi(
    info(title = "Trajeto API", description = "Bookings, clients, drivers, documents and money."),
    components(schemas(ErrorBody, EventMessage, EventsAuthentication, SortOrder)),
    security(("bearer" = []))
)]
struct BaseDocument;

pub fn build_document() -> openapi::OpenApi {
    let mut document = BaseDocument::openapi().merge_from(router::build_routes().into_openapi());
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme("bearer", SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)));
    complete_responses(&mut document);
    document
}

/// Adds the error response to every operation, and the description that OpenAPI 3.1 requires.
fn complete_responses(document: &mut openapi::OpenApi) {
    let error_response = ResponseBuilder::new()
        .description("Error")
        .content("application/json", Content::new(Some(Ref::from_schema_name("ErrorBody"))))
        .build();
    for path in document.paths.paths.values_mut() {
        let operations =
            [&mut path.get, &mut path.post, &mut path.put, &mut path.patch, &mut path.delete];
        for operation in operations.into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            for response in responses.values_mut() {
                if let RefOr::T(response) = response {
                    response.description = "Success".into();
                }
            }
            responses.insert("default".to_owned(), error_response.clone().into());
        }
    }
}
