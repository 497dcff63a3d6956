from django.urls import path

from billing.views import VerifyReceiptView

urlpatterns = [path("subscription/verify", VerifyReceiptView.as_view())]
