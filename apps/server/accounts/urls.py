from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/signup", views.SignUpView.as_view()),
    path("auth/login", views.LoginView.as_view()),
    path("auth/link", views.LinkView.as_view()),
    path("auth/open", views.render_link_page),
    path("auth/verify", views.VerifyView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/logout", views.LogoutView.as_view()),
    path("account", views.AccountView.as_view()),
    path("account/password", views.PasswordView.as_view()),
]
