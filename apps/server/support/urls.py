from django.urls import path

from support.views import SupportView

urlpatterns = [path("support", SupportView.as_view())]
