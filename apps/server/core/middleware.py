from django.http import HttpRequest, HttpResponse
from django.utils.deprecation import MiddlewareMixin


class NoStoreMiddleware(MiddlewareMixin):
    """Keeps responses out of a phone's HTTP cache.

    iOS and Android write GET responses to disk by default. That copy of the diary would outlive
    sign-out, and a cached `/sync` page could hide newer changes.
    """

    def process_response(self, request: HttpRequest, response: HttpResponse) -> HttpResponse:
        response["Cache-Control"] = "no-store"
        return response
