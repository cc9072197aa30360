-- Run once with psql, as a superuser, with DATABASE_PASSWORD in the environment.
\set ON_ERROR_STOP on
\getenv password DATABASE_PASSWORD

-- CREATEROLE lets the first migration create roundbook_app and roundbook_system.
CREATE ROLE roundbook LOGIN CREATEROLE PASSWORD :'password';
CREATE DATABASE roundbook OWNER roundbook ENCODING 'UTF8' TEMPLATE template0;
