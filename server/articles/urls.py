from rest_framework.routers import SimpleRouter

from articles.views import ArticleViewSet

router = SimpleRouter(trailing_slash=False)
router.register("articles", ArticleViewSet, basename="article")

urlpatterns = router.urls
