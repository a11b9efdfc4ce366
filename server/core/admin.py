from django.contrib import admin

admin.site.site_header = "Tendling back office"
admin.site.site_title = "Tendling"
admin.site.site_url = None
