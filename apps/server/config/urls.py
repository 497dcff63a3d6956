from django.urls import include, path

from core.views import HealthView

urlpatterns = [
    path("", include("diary.urls")),
    path("", include("photos.urls")),
    path("", include("accounts.urls")),
    path("", include("billing.urls")),
    path("", include("support.urls")),
    path("health", HealthView.as_view()),
]

handler400 = "core.views.render_bad_request"
handler404 = "core.views.render_not_found"
handler500 = "core.views.render_server_error"
