"""The current version of each legal text: the date of its last change. Sign-up stores the accepted versions."""

TERMS_VERSION = "2027-01-11"
NOTICE_VERSION = "2027-01-11"
DISCLAIMER_VERSION = "2027-01-11"
