from babies.sharing import create_invitation


def create_account_data(*, user, baby):
    create_invitation(baby_id=baby.pk)
