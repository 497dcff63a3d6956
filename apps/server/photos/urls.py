from django.urls import path

from photos.views import PhotoUploadView, PhotoView

urlpatterns = [
    path("photos", PhotoUploadView.as_view()),
    path("photos/<uuid:id>", PhotoView.as_view()),
]
